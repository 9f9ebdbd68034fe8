import type { Schema } from './schema';

export type Session = Schema<'SignInResult'>;
export type Profile = Session['user'];
export type Role = Profile['role'];
