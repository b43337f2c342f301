import { useStore } from 'zustand';
import { useDataLayer } from '../../contexts/ServicesContext';

export const useServices = () => useDataLayer().services;

export const useSignedIn = () => useStore(useDataLayer().stores.session, ({ token }) => token !== null);

/** Null only while signed out. */
export const useUser = () => useStore(useDataLayer().stores.session, ({ user }) => user);
