import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { User } from '../../domain/auth';

interface SessionState {
  token: string | null;
  user: User | null;
  putUser(user: User): void;
}

export const createSessionStore = () =>
  createStore<SessionState>()((set) => ({
    token: null,
    user: null,
    putUser: (user) => set((state) => ({ user: replaceEqualDeep(state.user, user) })),
  }));
