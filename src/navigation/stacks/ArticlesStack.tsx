import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {ArticleListScreen} from '../../screens/articles/ArticleListScreen';

export type ArticlesStackParams = {
  ArticleList: undefined;
};

const Stack = createNativeStackNavigator<ArticlesStackParams>();

export function ArticlesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="ArticleList" component={ArticleListScreen} />
    </Stack.Navigator>
  );
}
