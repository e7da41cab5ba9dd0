from sheave.models import Severity

SEVERITY_RANKS = {Severity.MONITOR: 1, Severity.REPAIR_SOON: 2, Severity.UNSAFE: 3}


def get_severity_rank(severity: Severity) -> int:
    return SEVERITY_RANKS[severity]


def is_more_severe(severity: Severity, other: Severity) -> bool:
    return get_severity_rank(severity) > get_severity_rank(other)
