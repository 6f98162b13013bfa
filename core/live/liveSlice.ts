import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const liveSlice = createSlice({
  name: 'live',
  initialState: { isConnected: false },
  reducers: {
    connectionChanged: (_state, { payload: isConnected }: PayloadAction<boolean>) => ({ isConnected }),
  },
});
