import 'dayjs/locale/it';
import { catalogueOf } from '../catalogue';

export default catalogueOf(
  require.context('../../../../../packages/shared/locales/it', false, /\.json$/),
);
