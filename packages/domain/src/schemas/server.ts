import { z } from 'zod';

export const serverWarningSchema = z
  .object({ kind: z.enum(['disk_low', 'backup_failed']), title: z.string(), detail: z.string() })
  .meta({ id: 'ServerWarning' });
export type ServerWarning = z.infer<typeof serverWarningSchema>;
