import React from 'react';
import {StyleSheet, View} from 'react-native';
import {DeleteFileSheet, RecordSheet} from '../components/history';
import {MyCodeSheet, SwitchPeerSheet} from '../components/pairing';
import {RenameSheet} from '../components/settings';
import {IncomingOfferSheet} from '../components/transfer';
import {
  type OpenSheet,
  useSessionStore,
  useSheetStore,
  useTransferStore,
} from '../stores';

/** What lies under a sheet keeps its state, and is hidden from screen readers. */
const Layer: React.FC<React.PropsWithChildren<{cover: React.ReactNode}>> = ({
  cover,
  children,
}) => (
  <View collapsable={false} style={styles.fill}>
    <View collapsable={false} aria-hidden={Boolean(cover)} style={styles.fill}>
      {children}
    </View>
    {cover}
  </View>
);

const ChosenSheet: React.FC<{sheet: OpenSheet}> = ({sheet}) => {
  const close = useSheetStore(state => state.close);
  switch (sheet.kind) {
    case 'myCode':
      return <MyCodeSheet onClose={close} />;
    case 'rename':
      return <RenameSheet onClose={close} />;
    case 'record':
      return <RecordSheet record={sheet.record} onClose={close} />;
    case 'deleteFile':
      return <DeleteFileSheet record={sheet.record} onClose={close} />;
  }
};

/** An offer comes unasked and runs out, so it covers everything else. */
export const SheetLayers: React.FC<React.PropsWithChildren> = ({children}) => {
  const offer = useTransferStore(state => state.incomingOffer);
  const switchTarget = useSessionStore(state => state.switchTarget);
  const sheet = useSheetStore(state => state.sheet);

  return (
    <Layer cover={offer && <IncomingOfferSheet key={offer.id} offer={offer} />}>
      <Layer cover={switchTarget && <SwitchPeerSheet />}>
        <Layer cover={sheet && <ChosenSheet sheet={sheet} />}>{children}</Layer>
      </Layer>
    </Layer>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
