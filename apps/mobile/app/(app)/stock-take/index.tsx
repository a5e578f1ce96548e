export { StockTakeScreen as default } from '@/features/stock-take/stock-take-screen';
