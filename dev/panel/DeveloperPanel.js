import { PAID_TIERS } from '@saoek/engine/plans.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/ChipGroup';
import { Sheet, sheetContentStyle } from '../../components/common/Sheet';
import { useEntitlement, useEntitlementMutation } from '../../features/plan/hooks/useEntitlement';
import { useServices } from '../../hooks/useServices';
import { FAULTS, SERVER_STAND_INS } from '../functions/faults';

const PLAN_CHANGES = {
  trial: { action: 'trial' },
  ...Object.fromEntries(PAID_TIERS.map((tier) => [tier, { action: 'purchase', tier, period: 'month' }])),
  cancel: { action: 'cancel' },
  expire: { action: 'expire' },
  '1 unit left': { action: 'setRemainingUnits', remainingUnits: 1 },
  '0 units left': { action: 'setRemainingUnits', remainingUnits: 0 },
};

function ChipField({ label, options, value, onSelect }) {
  const chips = options.map((option) => ({ value: option, label: option }));
  return <ChipGroup label={label} options={chips} selectedValues={[value]} onPress={onSelect} />;
}

function Controls() {
  const { functions, billing } = useServices();
  const { entitlement } = useEntitlement();
  const billingFault = useStore(billing.faultStore, (state) => state.fault);
  const faults = useQuery({ queryKey: ['devFaults'], queryFn: () => functions.call('devUpdateFaults'), retry: false });
  const faultChange = useMutation({
    mutationFn: (change) => functions.call('devUpdateFaults', change),
    onSuccess: () => faults.refetch(),
  });
  const planChange = useEntitlementMutation(async (name) => {
    await functions.call('devChangePlan', PLAN_CHANGES[name]);
    return functions.call('refreshEntitlement');
  });
  const error = planChange.error ?? faultChange.error ?? faults.error;

  return (
    <View style={sheetContentStyle}>
      {error && <Banner tone="error" message={error.message} />}
      <ChipField
        label="plan"
        options={Object.keys(PLAN_CHANGES)}
        value={entitlement?.tier}
        onSelect={planChange.mutate}
      />
      <ChipField
        label="billing"
        options={FAULTS}
        value={billingFault}
        onSelect={(fault) => billing.faultStore.setState({ fault })}
      />
      {SERVER_STAND_INS.map((name) => (
        <ChipField
          key={name}
          label={name}
          options={FAULTS}
          value={faults.data?.[name] ?? 'none'}
          onSelect={(fault) => faultChange.mutate({ [name]: fault })}
        />
      ))}
    </View>
  );
}

/** A button for the Plan screen's header. It changes the account's plan, and makes any stand-in fail or delay. */
export function DeveloperPanel() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="construct-outline" label="Developer panel" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Developer panel" subtitle="Server faults apply to every account" onClose={() => setIsOpen(false)}>
          <Controls />
        </Sheet>
      )}
    </>
  );
}
