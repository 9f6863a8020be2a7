import { useMember } from '../../context/MemberContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AuditEventRead } from '../../services/generated';

/** Returns a function that opens the record of the event, or undefined if it has no screen. */
export function useOpenRecord({ entity, entityId: id }: AuditEventRead): (() => void) | undefined {
  const navigation = useAppNavigation();
  const { branch } = useMember();
  const openItem = (): void =>
    navigation.navigate('StockItem', { variantId: id, branchId: branch.id });
  const openersByEntity = new Map([
    ['branch_price', openItem],
    ['business', () => navigation.navigate('BusinessSettings')],
    ['cash_movement', () => navigation.navigate('CashMovement', { movementId: id })],
    ['customer', () => navigation.navigate('CustomerDetail', { customerId: id })],
    ['goods_receipt', () => navigation.navigate('GoodsReceipt', { receiptId: id })],
    ['member', () => navigation.navigate('EditMember', { memberId: id })],
    ['product', () => navigation.navigate('EditProduct', { productId: id })],
    ['purchase_order', () => navigation.navigate('PurchaseOrder', { orderId: id })],
    ['roll', () => navigation.navigate('RollDetail', { rollId: id })],
    ['shift', () => navigation.navigate('ShiftDetail', { shiftId: id })],
    ['slip', () => navigation.navigate('SlipDetail', { slipId: id })],
    ['stocktake', () => navigation.navigate('StocktakeDetail', { stocktakeId: id })],
    ['supplier', () => navigation.navigate('SupplierDetail', { supplierId: id })],
    ['transfer', () => navigation.navigate('TransferDetail', { transferId: id })],
    ['variant', openItem],
  ]);
  return openersByEntity.get(entity);
}
