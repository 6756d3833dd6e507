export { WalletPage as default } from '@/ui/wallet/WalletPage';
