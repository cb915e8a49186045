export { Banner } from './Banner';
export { Button, IconButton, type ButtonProps } from './Button';
export { Card, RowGroup } from './Card';
export { CardRow } from './CardRow';
export { Choice } from './Choice';
export { confirm, confirmDiscard } from './confirm';
export { DateField, TimeField } from './DateField';
export { DayPicker } from './DayPicker';
export { Field } from './Field';
export { Figure } from './Figure';
export { FittedNumber } from './FittedNumber';
export { Icon, type Glyph } from './Icon';
export { Column, Row } from './Layout';
export { List } from './List';
export { ListRow } from './ListRow';
export { moneyInput } from './moneyInput';
export { QrCode } from './QrCode';
export { Leader, LeaderRow, SectionHeading, TearLine } from './Rules';
export { listPadding, Screen } from './Screen';
export { Segments } from './Segments';
export { Sheet } from './Sheet';
export { CountBadge, StateLabel } from './StateLabel';
export { EmptyState, ErrorState, Loaded, LoadingState } from './States';
export {
  DOUBLE_TAP,
  holdOnTouch,
  holdSteady,
  noteBarsHeight,
  useJustChanged,
  useSteady,
} from './steadiness';
export { Stepper } from './Stepper';
export { SwitchRow, Toggle } from './Switches';
export { TapCatcher } from './TapCatcher';
export { Tappable } from './Tappable';
export { TapShield } from './TapShield';
export { Text, type TextProps } from './Text';
export { FormField, SearchField, TextField, type TextFieldProps } from './TextField';
