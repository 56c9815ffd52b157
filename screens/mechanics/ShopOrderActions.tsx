import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import type { IconName } from '../../components/Icon';
import { OverflowMenu, type MenuItem } from '../../components/MenuSheet';
import type { ShopOrder, ShopOrderStatus } from '../../domain/mechanics/records';
import { canSetOrderStatus } from '../../domain/mechanics/shopOrderRules';
import type { Mutation } from '../../domain/mutations';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';

export function ShopOrderMenu({ order }: { order: ShopOrder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const buildStatusItem = (
    status: Exclude<ShopOrderStatus, 'ordered'>,
    icon: IconName,
  ): MenuItem | false =>
    canSetOrderStatus(order, status) && {
      title: t(`mechanics.orders.actions.${status}`),
      icon,
      isDestructive: status === 'cancelled',
      onPress: () => submit({ type: 'setShopOrderStatus', input: { id: order.id, status } }),
    };
  return (
    <OverflowMenu
      title={t('mechanics.orders.order')}
      items={[
        {
          title: t('mechanics.orders.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('ShopOrderEditor', { orderId: order.id }),
        },
        buildStatusItem('received', 'checkmark'),
        buildStatusItem('requested', 'arrow-undo-outline'),
        buildStatusItem('cancelled', 'close-circle-outline'),
      ]}
    />
  );
}

/** The next step of an open order. It asks for the supplier when the request named none. */
export function ShopOrderStepButton({ order }: { order: ShopOrder }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const submit = useSubmitMutations();
  const supplierSheet = useToggle();
  const form = useForm({ defaultValues: { supplier: '' } });
  const status = canSetOrderStatus(order, 'ordered') ? 'ordered' : 'received';
  const statusMutation: Mutation = { type: 'setShopOrderStatus', input: { id: order.id, status } };

  function handleSaveSupplier({ supplier }: { supplier: string }): void {
    const input = { id: order.id, supplier: supplier.trim() };
    dispatch(submitMutations([{ type: 'updateShopOrder', input }, statusMutation]));
  }

  return (
    <>
      <ActionButton
        title={t(`mechanics.orders.actions.${status}`)}
        icon="checkmark"
        onPress={order.supplier === '' ? supplierSheet.open : () => submit(statusMutation)}
      />
      <FormSheet
        title={t('mechanics.orders.supplierTitle')}
        form={form}
        isOpen={supplierSheet.isOpen}
        onClose={supplierSheet.close}
        onSave={handleSaveSupplier}
      >
        <TextField name="supplier" label={t('mechanics.orders.supplier')} kind="name" />
      </FormSheet>
    </>
  );
}
