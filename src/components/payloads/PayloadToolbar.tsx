import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PayloadFormat } from '../../services/payloads/inspectPayload';
import type { TextEncoding } from '../../services/payloads/textEncoding';
import { DECODER_LABELS } from '../decoders/decoderLabels';
import { SPACING } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { isPayloadFormat, type PayloadView, type ViewOptions } from './payloadViews';

const FORMAT_LABELS: Record<PayloadFormat, string> = { json: 'JSON', text: 'Text', hex: 'Hex' };
const ENCODING_LABELS: Record<TextEncoding, string> = { utf8: 'UTF-8', latin1: 'Latin-1' };

interface PayloadToolbarProps {
  views: readonly PayloadView[];
  selectedView: PayloadView;
  /** Set in the text view, where the user can switch it. */
  encoding?: TextEncoding;
  onChangeOptions: (changes: Partial<ViewOptions>) => void;
  /** Trailing `IconButton`s. */
  children?: ReactNode;
}

export function PayloadToolbar({
  views,
  selectedView,
  encoding,
  onChangeOptions,
  children,
}: PayloadToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <View role="radiogroup" aria-label="Payload view" style={styles.group}>
          {views.map((view) => (
            <Chip
              key={view}
              role="radio"
              label={isPayloadFormat(view) ? FORMAT_LABELS[view] : DECODER_LABELS[view]}
              isSelected={view === selectedView}
              onPress={() => onChangeOptions({ view })}
            />
          ))}
        </View>
        {encoding && (
          <Chip
            icon="swap-horizontal"
            label={ENCODING_LABELS[encoding]}
            aria-label={`Encoding: ${ENCODING_LABELS[encoding]}`}
            onPress={() => onChangeOptions({ encoding: encoding === 'utf8' ? 'latin1' : 'utf8' })}
          />
        )}
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  chips: { gap: SPACING.sm, paddingLeft: 10 },
  group: { flexDirection: 'row', gap: 2 },
});
