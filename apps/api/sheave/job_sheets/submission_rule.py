from enum import StrEnum

from sheave.models import Grade


class SubmissionProblem(StrEnum):
    GRADE_MISSING = "grade_missing"
    EVIDENCE_MISSING = "evidence_missing"
    PHOTO_MISSING = "photo_missing"


def find_submission_problem(
    *, grade: Grade, note: str, photo_count: int, requires_photo_on_fail: bool
) -> SubmissionProblem | None:
    if grade == Grade.UNSET:
        return SubmissionProblem.GRADE_MISSING
    if grade != Grade.FAIL or photo_count > 0:
        return None
    if requires_photo_on_fail:
        return SubmissionProblem.PHOTO_MISSING
    return None if note.strip() else SubmissionProblem.EVIDENCE_MISSING
