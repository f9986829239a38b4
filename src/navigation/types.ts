import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {DateRange, LocalDate} from '../timeline/types';

export type TabParamList = {
  Dashboard: undefined;
  Calendar: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Import: {opensPicker: boolean};
  DayDetail: {date: LocalDate};
  RestPlanner: undefined;
  RouteMap: {range: DateRange};
  Report: {reportType: 'daily' | 'weekly'; range: DateRange};
  CardHolders: undefined;
  CardHolder: {holderId: string};
  Backup: undefined;
  Disclaimer: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
