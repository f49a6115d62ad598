import type { z } from 'zod';
import type * as schemas from './schemas.ts';

export type ErrorReply = z.infer<typeof schemas.error>;
export type User = z.infer<typeof schemas.user>;
export type Patient = z.infer<typeof schemas.patient>;
export type Account = z.infer<typeof schemas.account>;
export type VentilationDay = z.infer<typeof schemas.day>;
export type Summary = z.infer<typeof schemas.summary>;
export type Alert = z.infer<typeof schemas.alert>;
export type Session = z.infer<typeof schemas.session>;
export type PasswordLink = z.infer<typeof schemas.passwordLink>;
export type CreatedUser = z.infer<typeof schemas.createdUser>;
export type ForgotReply = z.infer<typeof schemas.forgotReply>;
export type ImportResult = z.infer<typeof schemas.importResult>;
export type ImportStatus = z.infer<typeof schemas.importStatus>;

export type Preferences = z.infer<typeof schemas.preferences>;
export type NewUser = z.infer<typeof schemas.newUser>;
export type UserChange = z.infer<typeof schemas.userChange>;
export type Links = z.infer<typeof schemas.links>;
export type AlertChange = z.infer<typeof schemas.alertChange>;
export type AlertFilter = z.infer<typeof schemas.alertFilter>;
export type Search = z.infer<typeof schemas.search>;
export type UserSearch = z.infer<typeof schemas.userSearch>;
export type DayRange = z.infer<typeof schemas.dayRange>;

export interface Page<T> {
  items: T[];
  next: string | null;
}
