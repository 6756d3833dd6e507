import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FUELS, VEHICLE_TYPES, type Vehicle, type VehicleType } from '@/core/contract/vehicle';
import { findDefaultVehicle, fitFuel, toVehicleDraft, validateVehicleDraft } from '@/core/vehicles';
import { useDraft } from '@/hooks/useDraft';
import { useLogbook, useRecords } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { CountInput } from '@/ui/components/CountInput';
import { FormPage } from '@/ui/components/FormPage';
import { AmountInput, LabelledInput } from '@/ui/components/LabelledInput';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { usePrompts } from '@/ui/components/Prompt';
import { ToggleItem } from '@/ui/components/ToggleItem';
import { useAction } from '@/ui/interaction/useAction';
import { useLeaveGuard } from '@/ui/interaction/useLeaveGuard';

interface VehicleEditorProps {
  vehicle?: Vehicle;
  /** The type that a new vehicle starts with. */
  initialType?: VehicleType;
}

/** Edits `vehicle`, or adds a new one without it. */
export function VehicleEditor({
  vehicle,
  initialType = 'urbanTaxi',
}: VehicleEditorProps): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { confirm } = usePrompts();
  const isDefault = useRecords((state) => findDefaultVehicle(state.vehicles)?.id === vehicle?.id);
  const form = useDraft(
    toVehicleDraft(vehicle ?? { type: initialType }, isDefault),
    validateVehicleDraft,
  );
  const leavePage = useLeaveGuard(form.isDirty);

  async function saveVehicle(): Promise<void> {
    const submission = form.submit();
    if (!submission) return;
    if (vehicle) await logbook.vehicles.update(vehicle.id, submission.changes);
    else await logbook.vehicles.create(submission.values);
    leavePage();
  }

  const deleteVehicle = useAction(async ({ id, plate }: Vehicle) => {
    const isConfirmed = await confirm({
      title: t('vehicles.deleteTitle', { plate }),
      message: t('vehicles.deleteMessage'),
      label: t('common.delete'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    await logbook.vehicles.remove(id);
    leavePage();
  });

  return (
    <FormPage
      title={t(vehicle ? 'vehicles.editTitle' : 'vehicles.add')}
      hasProblems={form.hasProblems}
      onSave={saveVehicle}
    >
      <LabelledInput
        label={t('vehicles.plate')}
        variant="figure"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bind('plate')}
      />
      <OptionGroup
        label={t('vehicles.type')}
        columnCount={2}
        options={VEHICLE_TYPES}
        getLabel={(type) => t(`vehicles.types.${type}`)}
        value={form.draft.type}
        onChange={(type) => form.change({ type, fuel: fitFuel(type, form.draft.fuel) })}
      />
      <AmountInput
        label={t('vehicles.shiftRent')}
        hint={t('vehicles.shiftRentHint')}
        isOptional
        {...form.bind('shiftRentHkd')}
      />
      <OptionGroup
        label={t('vehicles.fuel')}
        options={FUELS}
        getLabel={(fuel) => t(`vehicles.fuels.${fuel}`)}
        {...form.bind('fuel')}
      />
      <CountInput label={t('vehicles.seats')} min={1} max={8} {...form.bind('seats')} />
      <LabelledInput label={t('vehicles.fleetName')} isOptional {...form.bind('fleetName')} />
      {/* The default changes by marking another vehicle, so that there is always one. */}
      <ToggleItem
        label={t('vehicles.isDefault')}
        disabled={isDefault}
        {...form.bind('isDefault')}
      />
      {vehicle && (
        <ActionButton
          variant="danger"
          icon={Trash}
          label={t('vehicles.delete')}
          onPress={() => deleteVehicle.run(vehicle)}
          isBusy={deleteVehicle.isBusy}
        />
      )}
    </FormPage>
  );
}
