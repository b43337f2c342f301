import { z } from 'zod';
import { pageQuerySchema } from '../../domain/envelopes';
import { id, optionalInput, textInput } from '../../domain/fields';

export const idParams = z.object({ id });

export const accountListQuery = pageQuerySchema.extend({ accountId: optionalInput(id) });

export const searchQuery = pageQuerySchema.extend({ q: optionalInput(textInput(100)) });

export const noBody = z.undefined().describe('Done');
