export { PaymentPage as default } from '@/ui/wallet/show/PaymentPage';
