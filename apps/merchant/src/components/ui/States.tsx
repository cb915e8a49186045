import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useOffline } from '@/state/connection';
import { makeStyles, radius, space, useLargeText } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
}

/** Set while the data above is from before a load that failed. */
const FailedLoad = createContext<ErrorStateProps | null>(null);

/** Old data cannot show that there is nothing, so after a failed load this shows the failure. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const failure = use(FailedLoad);
  return failure ? <ErrorState {...failure} /> : <StateMessage {...props} />;
}

function StateMessage({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const state = (
    <Column gap="sm" style={styles.state}>
      {!largeText && (
        <View style={styles.disc}>
          <Icon glyph={icon} tone="quiet" size={26} />
        </View>
      )}
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
  // It often stands in for a list, on a screen that does not scroll.
  return largeText ? (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fill}>
      {state}
    </ScrollView>
  ) : (
    state
  );
}

export function Spinner({ label = 'Loading' }: { label?: string }): ReactElement {
  return <ActivityIndicator aria-label={label} size={20} />;
}

export function LoadingState(): ReactElement {
  return (
    <View style={useStyles().state}>
      <Spinner />
    </View>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <StateMessage
      icon={CircleAlert}
      title="This could not be loaded"
      message={message}
      action={{ label: 'Try again', variant: 'outline', onPress: onRetry }}
    />
  );
}

interface LoadedProps<T> {
  query: { data: T | undefined; error: Error | null; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** A query's data, or its loading or error state. The last data beats a failed refresh. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactNode {
  const offline = useOffline();
  const failure = query.error && { message: query.error.message, onRetry: query.refetch };
  if (query.data === undefined) return failure ? <ErrorState {...failure} /> : <LoadingState />;
  return <FailedLoad value={offline ? null : failure}>{children(query.data)}</FailedLoad>;
}

const useStyles = makeStyles((colors) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  fill: { flexGrow: 1 },
  disc: {
    padding: space.lg,
    marginBottom: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  message: { maxWidth: 320 },
  action: { marginTop: space.sm, minWidth: 160 },
}));
