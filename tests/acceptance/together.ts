import { readdirSync } from 'node:fs';
// First, so that its clean-up follows the tests of every file.
import './support/phone';

// Jest loads and warms up the whole app anew for each file, so `npm test` hands it all as one.
const files = readdirSync(__dirname, { recursive: true }).filter((file) => /\.test\./.test(file));

describe.each(files)('%s', (file) => void jest.requireActual(`./${file}`));
