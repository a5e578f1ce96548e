import 'dayjs/locale/fr';
import { catalogueOf } from '../catalogue';

export default catalogueOf(
  require.context('../../../../../packages/shared/locales/fr', false, /\.json$/),
);
