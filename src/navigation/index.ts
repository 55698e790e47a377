import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { RootStackParamList, TabParamList } from '@/app/navigation/routeTypes';

export type { RootStackParamList, TabParamList };
export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

/** Owners and managers share the `management` navigator. */
export type NavigatorName = 'management' | 'crew' | 'booker';
export type ScreenMap = { [Name in keyof RootStackParamList]?: ComponentType<ScreenProps<Name>> };
/** The stack screens that a feature adds to each role's navigator. */
export type FeatureScreens = Partial<Record<NavigatorName, ScreenMap>>;

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
