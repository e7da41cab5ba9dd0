"""What templates/sheet/body.html shows, on the signing page, in mail and in print."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from sheave.job_sheets.schemas import JobSheetContent, SheetItem
from sheave.models import Grade, JobType, LiftType, Signature, SignatureMethod
from sheave.pluralization import format_count

JOB_TYPE_LABELS = {
    JobType.ROUTINE: "Routine visit",
    JobType.INSPECTION: "Inspection",
    JobType.REPAIR: "Repair",
    JobType.CALLOUT: "Call-out",
}
LIFT_TYPE_LABELS = {
    LiftType.TRACTION: "Traction",
    LiftType.HYDRAULIC: "Hydraulic",
    LiftType.MRL: "Machine-room-less",
    LiftType.PLATFORM: "Platform",
    LiftType.GOODS: "Goods",
}
SIGNATURE_METHOD_LABELS = {
    SignatureMethod.ON_DEVICE: "Signed on site",
    SignatureMethod.LINK: "Signed by link",
}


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
        return self.filter_items(Grade.FAIL)

    @property
    def items_by_section(self) -> dict[str, list[SheetItem]]:
        sections = defaultdict(list)
        for item in self.content.items:
            sections[item.section].append(item)
        return sections

    @property
    def photo_ids(self) -> list[UUID]:
        """Every photo on the sheet, starting with those of failed items."""
        items = sorted(self.content.items, key=lambda item: item.grade != Grade.FAIL)
        item_photo_ids = [photo_id for item in items for photo_id in item.photo_ids]
        return item_photo_ids + self.content.general_photo_ids

    @property
    def outcome_title(self) -> str:
        if not self.failed_items:
            return "No defects found"
        return f"{format_count(len(self.failed_items), 'defect')} found"

    @property
    def outcome_summary(self) -> str:
        parts = [f"{format_count(len(self.filter_items(Grade.PASS)), 'check')} passed"]
        if self.failed_items:
            parts.append(f"{len(self.failed_items)} failed")
        if not_applicable_items := self.filter_items(Grade.NOT_APPLICABLE):
            parts.append(f"{len(not_applicable_items)} not applicable")
        return ", ".join(parts) + "."

    def filter_items(self, grade: Grade) -> list[SheetItem]:
        return [item for item in self.content.items if item.grade == grade]
