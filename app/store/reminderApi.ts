import AsyncStorage from '@react-native-async-storage/async-storage';
import { askToNotify, mayNotify } from '../utils/device/phoneReminders';
import { api } from './api';

/** `blocked`: the member wants reminders, but the phone's settings forbid them. */
type ReminderState = 'off' | 'on' | 'blocked';

const KEY = 'preference/reminders';

// As a query, the state is shared by every switch and read again on return from the settings.
export const { useReminderStateQuery, useWantRemindersMutation } = api
  .enhanceEndpoints({ addTagTypes: ['Reminders'] })
  .injectEndpoints({
    endpoints: (build) => ({
      reminderState: build.query<ReminderState, void>({
        query: () => async (): Promise<ReminderState> => {
          if ((await AsyncStorage.getItem(KEY)) !== 'on') return 'off';
          return (await mayNotify()) ? 'on' : 'blocked';
        },
        providesTags: ['Reminders'],
      }),
      wantReminders: build.mutation<null, { wanted: boolean; channelName: string }>({
        query:
          ({ wanted, channelName }) =>
          async () => {
            if (wanted) await askToNotify(channelName);
            await AsyncStorage.setItem(KEY, wanted ? 'on' : 'off');
            return null;
          },
        invalidatesTags: ['Reminders'],
      }),
    }),
  });
