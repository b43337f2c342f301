import type { Language } from '../../domain/auth';

/** Each in its own tongue, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', 'pt-BR': 'Português' };
