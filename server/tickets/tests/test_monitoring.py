import pytest
from django.test import override_settings

from dev.fake_portal.state import Mode
from tickets.tasks import report_portal_failures
from tickets.tests.clock import run_scheduler_after
from tickets.tests.phone import EMPTY_LICENCE_NUMBER


@pytest.fixture
def run_checks(phone, portal, settings):
    settings.ADMINS = [("admin@example.com", "admin@example.com")]
    phone.opt_in()

    def run_check_in_each_mode(modes):
        for mode in modes:
            portal.state.set_mode(EMPTY_LICENCE_NUMBER, mode)
            run_scheduler_after(hours=24)

    return run_check_in_each_mode


def test_three_consecutive_failures_mail_the_admins(run_checks, mailoutbox):
    run_checks([Mode.FAILING, Mode.FORBIDDEN, Mode.MALFORMED])

    report_portal_failures()

    [mail] = mailoutbox
    assert (mail.to, mail.subject, mail.body) == (
        ["admin@example.com"],
        "[Criss] Ticket portal checks are failing",
        "1 of 1 subscriptions have failed 3 or more consecutive checks.\n"
        "Worker log lines that contain TICKET_PORTAL_URL give the cause.",
    )


def test_failures_separated_by_a_success_send_no_mail(run_checks, mailoutbox):
    run_checks([Mode.FAILING, Mode.NORMAL, Mode.FAILING, Mode.FAILING])

    report_portal_failures()

    assert mailoutbox == []


def test_continuing_failure_is_not_mailed_again_the_same_day(run_checks, mailoutbox):
    run_checks([Mode.FAILING] * 3)

    report_portal_failures()
    report_portal_failures()

    assert len(mailoutbox) == 1


def test_mail_is_retried_after_an_smtp_failure(run_checks, mailoutbox, closed_port):
    run_checks([Mode.FAILING] * 3)
    unreachable_smtp = override_settings(
        EMAIL_BACKEND="django.core.mail.backends.smtp.EmailBackend",
        EMAIL_HOST="127.0.0.1",
        EMAIL_PORT=closed_port,
    )
    with unreachable_smtp, pytest.raises(ConnectionRefusedError):
        report_portal_failures()

    report_portal_failures()

    assert len(mailoutbox) == 1
