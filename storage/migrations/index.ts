import { INITIAL_SCHEMA } from './001-initial-schema';

/** The script at index N upgrades database version N to N + 1. Never edit a released script. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
