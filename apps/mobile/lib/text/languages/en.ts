import { catalogueOf } from '../catalogue';

export default catalogueOf(
  require.context('../../../../../packages/shared/locales/en', false, /\.json$/),
);
