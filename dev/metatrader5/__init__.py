"""Stand-ins for the MetaTrader5 package (api.py) and its terminal (terminal.py)."""
