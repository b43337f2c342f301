from random import Random
from unittest import TestCase
from unittest.mock import patch

from scripted import ScriptedPackage, deal, position

from bridge.watcher import Watcher


class WatcherTest(TestCase):
    def setUp(self):
        self.mt5, self.now, self.pushed = ScriptedPackage(), 100.0, []
        self.enterContext(patch("time.perf_counter", lambda: self.now))
        self.enterContext(patch("bridge.wire.send", lambda **message: self.pushed.append(message)))
        self.mt5.add_ticks("EURUSD", (500, 0.9), (1000, 1.0))
        self.watcher = Watcher(self.mt5)
        self.watcher.configure({"symbols": ["EURUSD", "NOSUCH"]})
        self.first_bids = self.bids()

    def poll(self, after=0.045):
        self.now += after
        self.pushed.clear()
        self.watcher.poll()
        return {message["method"]: message["params"] for message in self.pushed}

    def deals(self, after=0.045):
        return [(sent["ticket"], sent["profit"]) for sent in self.poll(after)["snapshot"]["deals"]]

    def hold_a_position(self):
        self.mt5.positions, self.mt5.deals = (position(),), (deal(1),)
        self.assertEqual(self.deals(), [("1", 0)])

    def bids(self, after=0.045):
        return [bid for _, _, bid, _ in self.poll(after).get("ticks", {"ticks": []})["ticks"]]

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

    def test_a_price_that_leaves_and_returns_within_the_last_ticks_millisecond_is_seen(self):
        for ticks in [[(2000, 1.1)], [(2000, 0.5), (2000, 1.1)], []]:
            self.mt5.add_ticks("EURUSD", *ticks)
            self.assertEqual(self.bids(), [bid for _, bid in ticks])

    def test_a_quote_that_cannot_be_read_for_a_moment_neither_loses_nor_repeats_a_tick(self):
        for ticks in [[], [(2000, 0.5), (2001, 1.1)]]:
            self.mt5.add_ticks("EURUSD", *ticks)
            with patch.object(self.mt5, "symbol_info_tick", return_value=None):
                self.assertEqual(self.bids(), [])
            self.assertEqual(self.bids() + self.bids(), [bid for _, bid in ticks])

    def test_no_tick_falls_between_naming_a_symbol_and_the_next_poll(self):
        self.mt5.add_ticks("XAUUSD", (1000, 1))
        self.watcher.configure({"symbols": ["XAUUSD"]})
        self.mt5.add_ticks("XAUUSD", (5000, 2), (5001, 3))
        self.assertEqual(self.bids(), [1, 2, 3])

    def test_a_symbol_that_had_no_quote_gets_all_of_its_first_ticks(self):
        self.watcher.configure({"symbols": ["XAUUSD"]})
        self.mt5.add_ticks("XAUUSD", (1000, 1), (5000, 2), (5001, 3))
        self.assertEqual(self.bids(), [2, 3])

    def test_a_tick_history_that_fails_for_a_moment_loses_nothing(self):
        self.mt5.keeps_ticks = False
        self.mt5.add_ticks("EURUSD", (2000, 0.5), (2001, 1.1))
        self.assertEqual(self.bids(), [])
        self.mt5.keeps_ticks = True
        self.assertEqual(self.bids() + self.bids(), [0.5, 1.1])

    def test_without_tick_history_one_quote_waits_and_none_comes_out_of_order(self):
        self.mt5.keeps_ticks = False
        self.mt5.add_ticks("EURUSD", (2000, 1.1))
        self.assertEqual([self.bids(), self.bids(0.06)], [[], [1.1]])
        self.mt5.add_ticks("EURUSD", (2001, 0.5), (2001, 0.6), (2001, 1.2))
        self.assertEqual(self.bids(0.001), [1.2])
        self.mt5.keeps_ticks = True
        self.mt5.add_ticks("EURUSD", (2002, 1.3))
        self.assertEqual(self.bids(), [1.3])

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
        self.mt5.deals = (deal(1, -10.0),)
        snapshot = self.poll()["snapshot"]
        self.assertEqual([snapshot["account"]["balance"], snapshot["deals"][0]["profit"]], [90, -10])

    def test_a_closed_position_does_not_wait_for_its_deal_to_meet_a_tick(self):
        self.hold_a_position()
        self.mt5.balance, self.mt5.positions = 10.0, ()
        self.assertEqual(self.poll(), {})
        self.mt5.add_ticks("EURUSD", (2000, 0.5))
        self.assertEqual(list(self.poll()), ["snapshot", "ticks"])

    def test_with_a_position_open_history_is_left_alone_until_a_deal_is_owed(self):
        self.hold_a_position()
        self.mt5.positions = (position(sl=0.9),)
        for after in [0.045, 2, 200]:
            self.poll(after)
        self.assertEqual(self.mt5.history_reads, 1)

    def test_a_history_that_is_slow_elsewhere_is_left_alone_until_it_answers(self):
        self.watcher.configure({"symbols": [], "historyIsSlow": True})
        self.mt5.positions, self.mt5.deals = (position(),), (deal(1),)
        self.assertEqual([self.deals(), self.mt5.history_reads], [[], 0])
        self.watcher.configure({"symbols": []})
        self.assertEqual(self.deals(200), [("1", 0)])

    def test_a_history_that_fails_costs_neither_the_feed_nor_the_deal(self):
        self.mt5.positions, self.mt5.deals = (position(),), None
        self.mt5.add_ticks("EURUSD", (2000, 0.5))
        self.assertEqual(list(self.poll()), ["snapshot", "ticks"])
        self.mt5.deals = (deal(1),)
        self.assertEqual(self.deals(), [("1", 0)])

    def test_a_breakeven_trade_between_two_polls_is_found(self):
        self.mt5.balance, self.mt5.deals = 90.0, (deal(1, -10.0),)
        self.poll()
        self.mt5.deals += (deal(2), deal(3, type=1))
        self.assertEqual(self.deals(1), [("2", 0), ("3", 0)])

    def test_a_held_symbol_is_measured_before_its_first_tick_and_an_unreadable_one_blinds_nothing(self):
        self.mt5.positions = (position("NOSUCH"), position("XAUUSD"))
        [gold] = self.poll()["snapshot"]["symbols"]
        self.assertEqual(gold["worth"], {"lots": 1, "price": 1, "move": 0.01, "gain": 1000, "loss": -1000})

    def test_held_symbols_are_measured_again_one_a_poll_and_sent_with_the_next_heartbeat(self):
        self.mt5.positions = (position(), position("XAUUSD"))
        self.poll()
        self.mt5.contract_size = 50_000
        self.assertEqual(list(self.poll(1)), ["heartbeat"])
        for expected in [["EURUSD"], ["XAUUSD"], []]:
            self.mt5.described.clear()
            self.assertEqual([self.poll(), self.mt5.described], [{}, expected])
        self.assertEqual([sent["worth"]["gain"] for sent in self.poll(1)["snapshot"]["symbols"]], [500, 500])

    def test_a_first_measurement_that_fails_is_repeated_soon_and_sent_at_once(self):
        self.mt5.positions, self.mt5.contract_size = (position(),), 0
        self.assertIsNone(self.poll()["snapshot"]["symbols"][0]["worth"])
        self.assertEqual(self.poll(0.11), {})
        self.mt5.contract_size = 100_000
        self.assertEqual(self.poll(0.11)["snapshot"]["symbols"][0]["worth"]["gain"], 1000)
        self.assertEqual([self.poll(0.11), len(self.mt5.described)], [{}, 3])

    def test_a_symbol_that_is_no_longer_held_is_neither_measured_nor_sent(self):
        self.hold_a_position()
        self.mt5.contract_size = 50_000
        for after in [1, 0.045]:
            self.poll(after)
        self.mt5.positions, self.mt5.described = (), []
        self.assertEqual(self.poll()["snapshot"]["symbols"], [])
        for after in [1, 0.045]:
            self.poll(after)
        self.assertEqual(self.mt5.described, [])

    def test_a_deal_that_is_very_late_follows_by_itself_and_again_when_it_changes(self):
        self.mt5.balance = 90.0
        self.poll()
        self.assertEqual(self.poll(0.3)["snapshot"]["deals"], [])
        self.mt5.deals = (deal(1, -10.0),)
        self.assertEqual(self.deals(30), [("1", -10)])
        self.mt5.balance, self.mt5.deals = 100.0, (deal(1, 0.0),)
        self.assertEqual(self.deals(), [("1", 0)])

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
