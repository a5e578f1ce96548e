export { PropertyEditScreen as default } from '@/features/properties/property-edit-screen';
