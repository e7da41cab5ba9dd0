"""What templates/sheet/body.html shows, on the signing page, in mail and in print."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sheave.defects.severity import get_severity_rank
from sheave.job_sheets.schemas import JobSheetContent, SheetItem
from sheave.labels import (
    JOB_TYPE_LABELS,
    LIFT_TYPE_LABELS,
    SEVERITY_LABELS,
    SIGNATURE_METHOD_LABELS,
)
from sheave.models import Grade, Severity, Signature
from sheave.pluralization import format_count


@dataclass(frozen=True)
class SheetView:
    content: JobSheetContent
    signature: Signature | None = None

    @property
    def title(self) -> str:
        return f"{self.content.lift_name}, {self.content.building_name}"

    @property
    def job_type_label(self) -> str:
        return JOB_TYPE_LABELS[self.content.job_type]

    @property
    def lift_type_label(self) -> str:
        return LIFT_TYPE_LABELS[self.content.lift_type]

    @property
    def sign_off_label(self) -> str:
        if self.signature is None:
            return "Awaiting sign-off"
        return SIGNATURE_METHOD_LABELS[self.signature.method]

    @property
    def failed_items(self) -> list[SheetItem]:
        """The most severe first. An item of an older sheet has no severity."""
        return sorted(
            self.filter_items(Grade.FAIL),
            key=lambda item: -get_severity_rank(item.severity) if item.severity else 0,
        )

    @property
    def items_by_section(self) -> dict[str, list[SheetItem]]:
        sections = defaultdict(list)
        for item in self.content.items:
            sections[item.section].append(item)
        return sections

    @property
    def photo_ids(self) -> list[UUID]:
        """Every photo on the sheet, starting with those of failed items."""
        other_items = [item for item in self.content.items if item.grade != Grade.FAIL]
        items = self.failed_items + other_items
        item_photo_ids = [photo_id for item in items for photo_id in item.photo_ids]
        return item_photo_ids + self.content.general_photo_ids

    @property
    def unsafe_defect_count(self) -> int:
        open_severities = [defect.severity for defect in self.content.open_defects]
        return len(self.content.unsafe_item_ids) + open_severities.count(
            Severity.UNSAFE
        )

    @property
    def outcome_title(self) -> str:
        if self.content.outcome is None:
            return self.found_defects_label
        if self.content.is_out_of_service:
            return "The lift is out of service"
        if self.unsafe_defect_count:
            unsafe_defects = format_count(self.unsafe_defect_count, "unsafe defect")
            return f"The lift is in service with {unsafe_defects}"
        return "The lift is in service"

    @property
    def outcome_tone(self) -> Literal["success", "warning", "danger"]:
        if self.content.outcome is None:
            return "warning" if self.failed_items else "success"
        if self.content.is_out_of_service:
            return "danger"
        return "warning" if self.unsafe_defect_count else "success"

    @property
    def found_defects_label(self) -> str:
        if not self.failed_items:
            return "No defects found"
        return f"{format_count(len(self.failed_items), 'defect')} found"

    @property
    def outcome_summary(self) -> str:
        checks = [f"{format_count(len(self.filter_items(Grade.PASS)), 'check')} passed"]
        if not_applicable_items := self.filter_items(Grade.NOT_APPLICABLE):
            checks.append(f"{len(not_applicable_items)} not applicable")
        defect_counts = {
            "found": len(self.failed_items),
            "fixed": len(self.content.fixed_defects),
            "still open": len(self.content.open_defects),
        }
        defects: list[str] = []
        for state, count in defect_counts.items():
            if count:
                quantity = count if defects else format_count(count, "defect")
                defects.append(f"{quantity} {state}")
        return " ".join(f"{', '.join(parts)}." for parts in (checks, defects) if parts)

    def get_severity_label(self, severity: Severity) -> str:
        return SEVERITY_LABELS[severity]

    def filter_items(self, grade: Grade) -> list[SheetItem]:
        return [item for item in self.content.items if item.grade == grade]
