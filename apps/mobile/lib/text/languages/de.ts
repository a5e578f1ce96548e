import 'dayjs/locale/de';
import { catalogueOf } from '../catalogue';

export default catalogueOf(
  require.context('../../../../../packages/shared/locales/de', false, /\.json$/),
);
