import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionGroup } from '@/ui/components/OptionGroup';
import { Page } from '@/ui/components/Page';
import { GpsActions } from '@/ui/fares/gps/GpsActions';
import { GpsPassengerButton, GpsTool } from '@/ui/fares/gps/GpsTool';
import { PassengerButton } from '@/ui/fares/PassengerButton';
import { RideHailActions, RideHailCalculator } from '@/ui/fares/rideHail/RideHailCalculator';
import { useRideHailForm } from '@/ui/fares/rideHail/useRideHailForm';
import { TaxiActions, TaxiCalculator } from '@/ui/fares/taxi/TaxiCalculator';
import { useTaxiForm } from '@/ui/fares/taxi/useTaxiForm';
import { useFareTableRefresh, useTaxiTypeChoice } from '@/ui/fares/useFareTable';
import { FARE_TOOLS, useFareTool } from '@/ui/fares/useFareTool';
import { gap } from '@/ui/theme';

/** The forms' state lives here, so that switching tools keeps what was typed. */
export default function FaresRoute(): ReactElement {
  const { t } = useTranslation();
  const [tool, selectTool] = useFareTool();
  const taxiType = useTaxiTypeChoice();
  const taxiForm = useTaxiForm(taxiType.value);
  const rideHailForm = useRideHailForm();
  useFareTableRefresh();

  const { content, headerAction, footer } = {
    taxi: {
      content: <TaxiCalculator form={taxiForm} taxiType={taxiType} />,
      headerAction: <PassengerButton estimate={taxiForm.estimate} />,
      footer: <TaxiActions form={taxiForm} />,
    },
    gps: {
      content: <GpsTool taxiType={taxiType} />,
      headerAction: <GpsPassengerButton />,
      footer: <GpsActions taxiType={taxiType.value} />,
    },
    rideHail: {
      content: <RideHailCalculator form={rideHailForm} />,
      headerAction: null,
      footer: <RideHailActions form={rideHailForm} />,
    },
  }[tool];

  return (
    <Page kind="tab" title={t('tabs.fares')} headerAction={headerAction} footer={footer}>
      <View style={{ gap: gap.sm }}>
        <OptionGroup
          label={t('fares.tool')}
          hidesLabel
          columnCount={3}
          options={FARE_TOOLS}
          getLabel={(option) => t(`fares.tools.${option}`)}
          value={tool}
          onChange={selectTool}
        />
        {content}
      </View>
    </Page>
  );
}
