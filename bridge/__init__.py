"""A pipe between the engine and the MetaTrader5 package. engine/mt5/protocol.ts describes its messages."""
