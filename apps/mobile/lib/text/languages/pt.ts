import 'dayjs/locale/pt';
import { catalogueOf } from '../catalogue';

export default catalogueOf(
  require.context('../../../../../packages/shared/locales/pt', false, /\.json$/),
);
