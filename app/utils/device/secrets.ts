import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const secrets = { read: getItemAsync, write: setItemAsync, erase: deleteItemAsync };
