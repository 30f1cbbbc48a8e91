export {PurchasesCard} from './ui/PurchasesCard';
