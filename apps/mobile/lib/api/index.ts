export { ApiError, reasonOf } from './error';
export { useAction, useCall, usePagedCall } from './hooks';
export { refreshQueries } from './queries';
export { send } from './send';
export { serverUrl } from './server-url';
