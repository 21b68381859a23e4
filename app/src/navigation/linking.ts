import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { ScreenMap, StackParamList } from './types';

const TAB_PATHS = { Home: '', Tasks: 'tasks', Goals: 'goals', Leaderboard: 'leaderboard', More: 'more' };

function convertToKebabCase(screenName: string): string {
  return screenName.replace(/([a-z])([A-Z])/g, '$1-$2').toLowerCase();
}

/** Gives each screen the path `/app/<kebab-case name>`, with its params in the query string. */
export function createLinkingOptions(screens: ScreenMap): LinkingOptions<StackParamList> {
  const screenNames = Object.keys(screens) as (keyof StackParamList)[];
  const paths = screenNames.map((name, index) => {
    if (name === 'Tabs') return [name, { screens: TAB_PATHS }];
    return [name, index === 0 ? '' : convertToKebabCase(name)];
  });
  return {
    prefixes: [createURL('/')],
    config: { path: 'app', initialRouteName: screenNames[0], screens: Object.fromEntries(paths) },
  };
}
