import { Linking, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { Spinner } from '@/components/Spinner';
import { space } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export interface PdfPagesProps {
  uri: string;
  password: string | undefined;
  onPage: (page: number, count: number) => void;
  onFailure: (cause: 'password' | 'unreadable') => void;
}

const FIT_WIDTH = 0;

/** A link in someone's document may open a page, a mail or a call, and no app by its own scheme. */
function follow(url: string) {
  if (/^(https?|mailto|tel):/i.test(url)) Linking.openURL(url).catch(() => undefined);
}

export function PdfPages({ uri, password, onPage, onFailure }: PdfPagesProps) {
  const colors = usePalette();
  return (
    <Pdf
      source={{ uri }}
      password={password}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      spacing={space.sm}
      maxScale={5}
      renderActivityIndicator={() => <Spinner />}
      onLoadComplete={(count) => onPage(1, count)}
      onPageChanged={onPage}
      onPressLink={follow}
      onError={({ message }) => onFailure(/password/i.test(message) ? 'password' : 'unreadable')}
      style={[styles.pages, { backgroundColor: colors.page }]}
    />
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
