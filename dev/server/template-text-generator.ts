import type { TextGenerator } from '@anouta/server/cards/text-generator';

export const templateTextGenerator: TextGenerator = {};
