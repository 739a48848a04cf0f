import * as fc from 'fast-check';

import { installTextDecoder } from '@/bootstrap/installTextDecoder';

installTextDecoder();
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1609) });
