from unittest import TestCase
from unittest.mock import Mock
from unittest.mock import call as called_with

from bridge.calls import CallFailed, call

CLOSE = {"action": 1, "position": "9223372036854775809", "volume": 1, "sl": None}


class CallsTest(TestCase):
    def setUp(self):
        self.mt5 = Mock()

    def call(self, name, *args, **kwargs):
        return call(self.mt5, {"name": name, "args": args, "kwargs": kwargs}, may_open=False)

    def test_a_request_gets_the_packages_types_and_loses_its_nulls(self):
        self.call("order_send", CLOSE)
        sent = "({'action': 1, 'position': 9223372036854775809, 'volume': 1.0},)"
        self.assertEqual(repr(self.mt5.order_send.call_args.args), sent)

    def test_nothing_that_could_open_a_trade_is_sent(self):
        for request in [{"action": 1}, {**CLOSE, "position": "0"}, {**CLOSE, "action": 5}]:
            self.assertRaises(CallFailed, self.call, "order_send", request)
        self.assertRaises(CallFailed, self.call, "order_send", action=1)
        self.mt5.order_send.assert_not_called()

    def test_only_listed_functions_run(self):
        for name in ["login", "shutdown", "__class__"]:
            self.assertRaises(CallFailed, self.call, name)

    def test_a_request_is_repeated_with_keywords_on_that_one_error_alone(self):
        self.mt5.order_send.return_value = None
        for error in [(-10005, "IPC timeout"), (-2, "Unnamed arguments not allowed")]:
            self.mt5.last_error.return_value = error
            with self.assertRaises(CallFailed) as failure:
                self.call("order_send", {"action": 8})
            self.assertEqual(failure.exception.code, error[0])
        once = called_with({"action": 8})
        self.assertEqual(self.mt5.order_send.call_args_list, [once, once, called_with(action=8)])

    def test_an_empty_answer_and_zero_are_no_failures(self):
        self.mt5.positions_get.return_value, self.mt5.history_deals_total.return_value = (), 0
        self.assertEqual([self.call("positions_get"), self.call("history_deals_total", 1, 2)], [(), 0])
