from random import Random
from unittest import TestCase
from unittest.mock import patch

from scripted import ScriptedPackage, position, record

from bridge.watcher import Watcher


class WatcherTest(TestCase):
    def setUp(self):
        self.mt5, self.now, self.pushed = ScriptedPackage(), 100.0, []
        self.enterContext(patch("time.perf_counter", lambda: self.now))
        self.enterContext(patch("bridge.wire.send", lambda **message: self.pushed.append(message)))
        self.mt5.add_ticks("EURUSD", (500, 0.9), (1000, 1.0))
        self.watcher = Watcher(self.mt5)
        self.watcher.configure({"symbols": ["EURUSD", "NOSUCH"]})
        self.poll()
        self.first_bids = self.bids()

    def poll(self, after=0.03):
        self.now += after
        self.pushed.clear()
        self.watcher.poll()
        return {message["method"]: message["params"] for message in self.pushed}

    def bids(self):
        return [bid for _, _, bid, _ in self.poll().get("ticks", {"ticks": []})["ticks"]]

    def test_a_named_symbol_starts_with_its_latest_tick(self):
        self.assertEqual(self.first_bids, [1.0])

    def test_every_tick_is_sent_once_however_polls_and_milliseconds_fall(self):
        random, time, received = Random(4), 1000, []
        for bid in range(2, 2000):
            time += random.choice([0, 0, 1, 400, 1000])
            self.mt5.add_ticks("EURUSD", (time, bid))
            if random.random() < 0.3:
                received += self.bids()
        self.assertEqual(received + self.bids(), list(range(2, 2000)))

    def test_without_tick_history_the_latest_quote_still_comes(self):
        self.mt5.keeps_ticks = False
        self.mt5.add_ticks("EURUSD", (1000, 1.1))
        self.assertEqual(self.bids(), [1.1])
        self.mt5.keeps_ticks = True
        self.mt5.add_ticks("EURUSD", (1001, 1.2))
        self.assertEqual(self.bids(), [1.2])

    def test_ticks_go_on_when_the_brokers_clock_is_put_back(self):
        self.mt5.add_ticks("EURUSD", (3_600_000, 1.1))
        self.bids()
        for tick in [(2000, 1.2), (2001, 1.3)]:
            self.mt5.add_ticks("EURUSD", tick)
            self.assertEqual(self.bids(), [tick[1]])

    def test_a_new_position_gets_the_ticks_since_its_fill_in_time_order(self):
        self.mt5.add_ticks("XAUUSD", (1900, 1), (2000, 2), (2200, 4))
        self.mt5.positions = (position("XAUUSD", time_msc=2000),)
        snapshot = self.poll()["snapshot"]
        self.assertEqual(snapshot["positions"][0]["ticket"], "9223372036854775808")
        self.assertNotIn("unused", snapshot["symbols"][0]["info"])
        self.mt5.add_ticks("EURUSD", (2100, 3))
        self.assertEqual(self.bids(), [2, 3, 4])

    def test_a_change_goes_before_the_ticks_and_mere_prices_after_them_once_a_second(self):
        expected = [["snapshot", "ticks"], ["ticks"], ["ticks", "snapshot", "heartbeat"]]
        for step, after in enumerate([0.001, 0.001, 1.0]):
            self.mt5.positions = (position(profit=step),)
            self.mt5.add_ticks("EURUSD", (2000 + step, step))
            self.assertEqual(list(self.poll(after)), expected[step])

    def test_a_new_balance_waits_for_its_deal(self):
        self.assertEqual(self.mt5.history_reads, 0)
        self.mt5.balance = 90.0
        self.assertEqual(self.poll(), {})
        self.mt5.deals = (record(ticket=1, profit=-10.0),)
        snapshot = self.poll()["snapshot"]
        self.assertEqual(snapshot["account"]["balance"], 90)
        self.assertEqual(snapshot["deals"], [{"ticket": "1", "profit": -10}])

    def test_a_deal_that_is_very_late_follows_by_itself_and_again_when_it_changes(self):
        self.mt5.balance = 90.0
        self.poll()
        self.assertEqual(self.poll(0.3)["snapshot"]["deals"], [])
        self.mt5.deals = (record(ticket=1, profit=-10.0),)
        self.assertEqual(len(self.poll(30)["snapshot"]["deals"]), 1)
        self.mt5.balance, self.mt5.deals = 100.0, (record(ticket=1, profit=0.0),)
        self.assertEqual(self.poll()["snapshot"]["deals"], [{"ticket": "1", "profit": 0}])

    def test_a_failed_read_is_reported_once_and_never_as_empty(self):
        self.mt5.positions = None
        failure = {"name": "positions_get", "code": -1, "message": "Call failed"}
        self.assertEqual([self.poll(), self.poll()], [{"unreadable": failure}, {}])
        self.mt5.positions = ()
        self.assertIn("snapshot", self.poll())

    def test_a_reconnect_brings_no_backlog(self):
        self.mt5.connected = False
        self.assertFalse(self.poll()["snapshot"]["terminal"]["connected"])
        self.mt5.connected = True
        self.mt5.add_ticks("EURUSD", (2000, 0.5), (3000, 1.1))
        self.assertEqual(self.bids() + self.bids(), [1.1])
