export { LockerScreen as default } from '@/features/lockers/locker-screen';
