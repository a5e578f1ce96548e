export { RequestStoreScreen as default } from '@/features/store-requests/request-store-screen';
