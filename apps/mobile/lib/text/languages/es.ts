import 'dayjs/locale/es';
import { catalogueOf } from '../catalogue';

export default catalogueOf(
  require.context('../../../../../packages/shared/locales/es', false, /\.json$/),
);
