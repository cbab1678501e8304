import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Mark } from '@/src/shared/atoms/Mark';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/shared/theme/tokens';
import { ColorSchemeOverride } from '@/src/shared/theme/useTheme';

const LOGO_HEIGHT = 24;
const MAX_LOGO_WIDTH = 56;

interface HeaderPreviewProps {
  title: string;
  logoUri: string | null;
}

/** Shows the top of a report page. It is white in both schemes, as paper is. */
export function HeaderPreview(props: HeaderPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('settings.report.previewLabel', { title: props.title });
  return (
    <View accessible role="img" aria-label={label} style={styles.backdrop}>
      <ColorSchemeOverride value="light">
        <PageTop {...props} />
      </ColorSchemeOverride>
    </View>
  );
}

/** A picture of a printed page, so its text does not follow the phone's font size. */
function PageTop({ title, logoUri }: HeaderPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {logoUri === null ? <Mark size={LOGO_HEIGHT} /> : <Logo uri={logoUri} />}
      <AppText variant="captionStrong" allowFontScaling={false} style={styles.title}>
        {title}
      </AppText>
      <View>
        <AppText color="textMuted" align="right" allowFontScaling={false} style={styles.label}>
          {t('report.shipment')}
        </AppText>
        <AppText variant="captionStrong" allowFontScaling={false} style={styles.shipmentId}>
          {t('settings.report.sampleShipmentId')}
        </AppText>
      </View>
    </View>
  );
}

function Logo({ uri }: { uri: string }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(1),
    );
  }, [uri]);
  const size = { width: Math.min(MAX_LOGO_WIDTH, LOGO_HEIGHT * aspectRatio), height: LOGO_HEIGHT };
  return <Image testID="report-logo" source={{ uri }} resizeMode="contain" style={size} />;
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { padding: SPACING.sm, borderRadius: RADIUS.control, backgroundColor: colors.inset },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.control - SPACING.sm,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, fontSize: 10, lineHeight: 13 },
  label: { fontSize: 8, lineHeight: 11 },
  shipmentId: { fontSize: 10, lineHeight: 13 },
}));
