import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

export default function useInTabs() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
