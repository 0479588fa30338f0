import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

/** Refetches a query when the plant has changed. A screen that is out of sight waits until it is back. */
export default function useLiveRefetch({ refetch, isFetching }, live) {
  const navigation = useContext(NavigationContext);
  const cursor = useSelector((state) => (live ? state.board.cursor : null));
  const fetchedAt = useRef(cursor);

  useEffect(() => {
    if (!live || isFetching || cursor === fetchedAt.current) return;
    const catchUp = () => {
      fetchedAt.current = cursor;
      refetch();
    };
    if (navigation && !navigation.isFocused()) return navigation.addListener('focus', catchUp);
    catchUp();
  }, [cursor, isFetching, live, navigation, refetch]);
}
