import { ScrollView, StyleSheet } from 'react-native';
import { layout, space } from '../assets/theme/metrics';
import useBottomInset from '../hooks/ui/useBottomInset';
import usePullToRefresh from '../hooks/ui/usePullToRefresh';
import Locked from './Locked';
import StickyFooter from './StickyFooter';

export default function Body({
  footer,
  onRefresh,
  narrow,
  fluid,
  centred,
  locked = false,
  children,
  ...props
}) {
  const inset = useBottomInset();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={[
          layout.column,
          styles.content,
          narrow && layout.narrow,
          fluid && layout.fluid,
          centred && styles.centred,
          { paddingBottom: space.xl + (footer ? 0 : inset) },
        ]}
        {...props}
      >
        <Locked value={locked}>{children}</Locked>
      </ScrollView>
      {footer ? (
        <StickyFooter narrow={narrow} fluid={fluid}>
          {footer}
        </StickyFooter>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.md, gap: space.md },
  centred: { justifyContent: 'center' },
});
