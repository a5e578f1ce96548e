import { PlaceFile } from '@latchway/places/place-files';
import { Command } from 'commander';
import { explainFailure } from '../../infra/explain-failure.ts';
import { withApp } from '../with-app.ts';

const PROGRESS_STEP = 10;

export const command = new Command('load-places')
  .description(
    'Sharpen address search with GeoNames postal files or OpenAddresses CSV, plain or gzipped',
  )
  .argument('<files...>')
  .action(async (paths: string[]) => {
    const files = await Promise.all(
      paths.map(async (path) => ({ path, file: await PlaceFile.open(path) })),
    );
    const { PlaceLoader } = await import('../../modules/places/place-loader.service.ts');
    await withApp(async (app) => {
      for (const { path, file } of files) {
        let reported = 0;
        const report = () => {
          const percent = Math.floor(file.progress * 100);
          if (percent < reported + PROGRESS_STEP) return;
          reported = percent;
          console.error(`${path}: ${percent}%`);
        };
        const { postcodes, addresses, skipped } = await app
          .get(PlaceLoader)
          .load(file, report)
          .catch((error: Error) => {
            throw new Error(`${path}: ${explainFailure(error)}`);
          });
        console.log(
          `${path}: loaded ${postcodes} postcode rows and ${addresses} addresses, skipped ${skipped} unusable rows`,
        );
      }
    });
  });
