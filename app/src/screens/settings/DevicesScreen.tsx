import type { SignedInDevice } from "@shelfpark/contract";
import { useState, type ReactElement } from "react";
import { useDevices, useSignOutDevice, useSignOutEverywhere } from "../../api/account";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { EmptyState } from "../../components/EmptyState";
import { QueryRows } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { RowsSkeleton } from "../../components/Skeleton";
import { DeviceCard } from "./DeviceCard";
import { useUnsentWarning } from "./useUnsentWarning";

function SignOutEverywhere(): ReactElement {
  const signOutEverywhere = useSignOutEverywhere();
  const warning = useUnsentWarning();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="outlined" label="Sign out everywhere" onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        title="Sign out everywhere?"
        message={warning ?? "Every device, this one too, will need a new code to sign in."}
        confirmLabel="Sign out"
        destructive
        onConfirm={signOutEverywhere}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

export function DevicesScreen(): ReactElement {
  const devices = useDevices();
  const signOutDevice = useSignOutDevice();
  const [chosen, setChosen] = useState<SignedInDevice>();
  const close = (): void => setChosen(undefined);
  return (
    <Screen title="Signed-in devices" footer={<SignOutEverywhere />}>
      <QueryRows
        query={devices}
        rows={devices.data?.slice().sort((a, b) => Number(b.current) - Number(a.current))}
        skeleton={<RowsSkeleton count={2} />}
        renderItem={(device) => <DeviceCard device={device} onSignOut={() => setChosen(device)} />}
        empty={<EmptyState icon="phone-portrait-outline" title="No device is signed in" />}
      />
      {chosen && (
        <Dialog
          title={`Sign out ${chosen.deviceName ?? "that device"}?`}
          message="It will need a new code to sign in."
          confirmLabel="Sign out"
          destructive
          onConfirm={() => signOutDevice(chosen.id).then(close)}
          onCancel={close}
        />
      )}
    </Screen>
  );
}
