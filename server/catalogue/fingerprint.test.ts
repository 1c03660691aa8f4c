import path from 'node:path';
import {PROJECT_ROOT} from '../locations';
import {builderFiles} from './fingerprint';

it('covers what the builder imports, however indirectly, and not the rest of the app', () => {
  const files = builderFiles().map(file => path.relative(PROJECT_ROOT, file));
  expect(files).toEqual(
    expect.arrayContaining(
      [
        'server/catalogue/sample/pictures.ts',
        'src/database/catalogue/schema.ts',
        'src/domain/search/words.ts',
        'src/domain/typeLine.ts',
      ].map(path.normalize),
    ),
  );
  expect(files).not.toContain(path.normalize('src/domain/deckChecks.ts'));
});
