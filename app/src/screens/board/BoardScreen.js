import { hasRole } from '@work-permit/rules';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import BoardChips from '../../components/board/BoardChips';
import BoardFigures from '../../components/board/BoardFigures';
import BoardFooter from '../../components/board/BoardFooter';
import BoardGrid from '../../components/board/BoardGrid';
import BoardSearch from '../../components/board/BoardSearch';
import LiveMark from '../../components/board/LiveMark';
import NoLocations from '../../components/board/NoLocations';
import NotLoaded from '../../components/board/NotLoaded';
import StoppedAreas from '../../components/board/StoppedAreas';
import WorkPlot from '../../components/board/WorkPlot';
import Screen from '../../components/Screen';
import useBoardView from '../../hooks/board/useBoardView';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useBoard from '../../hooks/sync/useBoard';
import useRemembered from '../../hooks/ui/useRemembered';
import useWide from '../../hooks/ui/useWide';

const TITLE = 'Plant board';

export default function BoardScreen() {
  const { rows, loaded, refresh } = useBoard();
  const view = useBoardView();
  const wide = useWide();
  const administrator = hasRole(useCurrentUser(), 'administrator');
  const [plotted, setPlotted] = useRemembered('board plot', false);
  const { busyRows, glance } = view;
  const focusOn = useCallback((focus) => glance({ focus }), [glance]);

  if (rows.length === 0) {
    return (
      <Screen title={TITLE}>
        {loaded ? <NoLocations canAdd={administrator} onRefresh={refresh} /> : <NotLoaded />}
      </Screen>
    );
  }

  const deskActions = (
    <>
      <LiveMark />
      <BoardSearch view={view} style={styles.search} />
    </>
  );
  const header = (
    <>
      <StoppedAreas />
      <BoardFigures counts={view.counts} focus={view.filters.focus} onFocus={focusOn} />
      {!wide && <BoardSearch view={view} />}
      <BoardChips
        busyRows={busyRows}
        filters={view.kept}
        narrow={view.narrow}
        plotted={plotted}
        onPlot={setPlotted}
      />
      {wide && plotted && <WorkPlot view={view} />}
    </>
  );

  return (
    <Screen fluid title={TITLE} actions={wide && deskActions}>
      <BoardGrid view={view} header={header} footer={<BoardFooter view={view} />} onRefresh={refresh} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { width: 330 } });
